<resources>
    <string name="app_name">Keelson</string>
</resources>
