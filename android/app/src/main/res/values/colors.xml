<resources>
    <color name="icon_background">#14384C</color>
    <color name="primary">#14384C</color>
    <color name="background">#F8F9FA</color>
</resources>
