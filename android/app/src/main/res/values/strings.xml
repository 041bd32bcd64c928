<resources>
    <string name="app_name">Check-In</string>
</resources>
