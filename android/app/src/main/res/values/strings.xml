<resources>
    <string name="app_name">Chulgo</string>
</resources>
