<resources>
    <color name="background">#0E1517</color>
    <color name="primary">#4ADBCD</color>
</resources>
