<resources>
    <string name="app_name">Home Equipment</string>
</resources>
