<resources>
    <color name="accent">#8DC28A</color>
</resources>
