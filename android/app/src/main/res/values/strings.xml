<resources>
    <string name="app_name">Traction</string>
</resources>
