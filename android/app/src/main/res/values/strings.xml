<resources>
    <string name="app_name">Winnow</string>
</resources>
