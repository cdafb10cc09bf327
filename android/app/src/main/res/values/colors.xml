<resources>
    <color name="toli_yellow">#FFCC00</color>
    <color name="toli_black">#000000</color>
    <color name="accent">#111111</color>
</resources>
