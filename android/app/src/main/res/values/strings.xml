<resources>
    <string name="app_name">Dayleaf</string>
</resources>
