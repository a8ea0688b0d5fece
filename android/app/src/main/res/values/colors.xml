<resources>
    <color name="accent">#0B5CAD</color>
    <color name="background">#F1F2F7</color>
    <color name="secondary">#F2A516</color>
</resources>
