<resources>
    <string name="app_name">Pinyon</string>
</resources>
