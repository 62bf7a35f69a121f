<resources>
    <color name="accent">#2853C6</color>
    <color name="background">#F1F2F6</color>
    <color name="bootsplash_background">#0B0E15</color>
</resources>
