<resources>
    <color name="background">#121212</color>
    <color name="accent">#22C55E</color>
</resources>
