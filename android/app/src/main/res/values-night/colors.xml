<resources>
    <color name="accent">@color/toli_yellow</color>
</resources>
