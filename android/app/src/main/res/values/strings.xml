<resources>
    <string name="app_name">Rahle</string>
</resources>
