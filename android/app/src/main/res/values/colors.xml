<resources>
    <color name="ink">#101828</color>
</resources>
