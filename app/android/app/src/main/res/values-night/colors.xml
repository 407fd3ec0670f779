<resources>
    <color name="app_background">#131219</color>
    <color name="app_accent">#BDB2FF</color>
</resources>
