<resources>
    <string name="app_name">Mesura</string>
</resources>
