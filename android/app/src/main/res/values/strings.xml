<resources>
    <string name="app_name">Pennant</string>
</resources>
