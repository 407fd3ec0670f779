<resources>
    <string name="app_name">집까치</string>
</resources>
