<resources>
    <string name="app_name">Sorella</string>
</resources>
