<resources>
    <string name="app_name">Nameplate</string>
</resources>
