<resources>
    <color name="page">#0B0C0E</color>
    <color name="accent">#2AAE9F</color>
</resources>
