<resources>
    <color name="background">#F6F3EB</color>
    <color name="primary">#00707A</color>
</resources>
