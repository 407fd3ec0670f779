<resources>
    <color name="app_background">#F6F7F8</color>
    <color name="app_accent">#5B48BF</color>
</resources>
