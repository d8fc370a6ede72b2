<resources>
    <string name="app_name">Lunas</string>
</resources>
