<resources>
    <string name="app_name">Circletake</string>
</resources>
