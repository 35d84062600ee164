<resources>
    <color name="accent">#B7A2FF</color>
</resources>
