<resources>
    <color name="brand">#0A66D6</color>
    <color name="ground">#F2F2F6</color>
</resources>
