<resources>
    <string name="app_name">Toli</string>
</resources>
