<resources>
    <color name="primary">#A5D2E8</color>
    <color name="background">#0E161B</color>
</resources>
