<resources>
    <color name="backdrop">#101113</color>
    <color name="tint">#62a8ff</color>
</resources>
