<resources>
    <string name="app_name">Cupmark</string>
</resources>
