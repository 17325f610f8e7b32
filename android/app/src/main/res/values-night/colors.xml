<resources>
    <color name="background">#1A1410</color>
    <color name="primary">#E8B88E</color>
    <color name="surface_container">#271F18</color>
</resources>
