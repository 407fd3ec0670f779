<resources>
    <string name="app_name">Jipkkachi</string>
</resources>
