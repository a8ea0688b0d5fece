<resources>
    <string name="app_name">Waypost</string>
</resources>
