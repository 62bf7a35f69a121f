<resources>
    <color name="accent">#7AA2FF</color>
    <color name="background">#0B0E15</color>
</resources>
