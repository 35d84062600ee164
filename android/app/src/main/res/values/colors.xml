<resources>
    <color name="bootsplash_background">#5b2be0</color>
    <color name="accent">#5B2BE0</color>
</resources>
