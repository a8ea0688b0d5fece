<resources>
    <color name="accent">#6FB1F5</color>
    <color name="background">#0F131A</color>
</resources>
