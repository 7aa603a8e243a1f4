<resources>
    <color name="brand_text">#93D9BF</color>
    <color name="background">#0D1512</color>
</resources>
