<resources>
    <color name="page">#F5F6F8</color>
    <color name="accent">#0C7368</color>
    <color name="icon_ground">#0C7368</color>
</resources>
