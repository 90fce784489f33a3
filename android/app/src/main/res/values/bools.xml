<resources>
    <bool name="light_background">true</bool>
</resources>
