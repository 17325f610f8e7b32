<resources>
    <color name="background">#FFF9F2</color>
    <color name="primary">#6F4426</color>
    <color name="surface_container">#FBEFE0</color>
    <color name="ic_launcher_background">#6F4426</color>
</resources>
