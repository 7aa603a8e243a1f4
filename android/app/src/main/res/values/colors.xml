<resources>
    <color name="brand">#064E3B</color>
    <color name="brand_text">#064E3B</color>
    <color name="background">#FAF8EE</color>
</resources>
