<resources>
    <string name="app_name">출고</string>
</resources>
