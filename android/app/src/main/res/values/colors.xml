<resources>
    <color name="backdrop">#f6f7f9</color>
    <color name="tint">#0b63ce</color>
    <color name="ic_launcher_background">#101113</color>
</resources>
