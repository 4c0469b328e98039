<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#FAF7F1</color>
    <color name="accent">#B4500A</color>
</resources>
