<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#1A2029</color>
    <color name="accent">#FFA24D</color>
</resources>
