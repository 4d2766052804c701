<resources>
    <color name="accent">#2E6B35</color>
    <color name="brand_background">#151718</color>
</resources>
