<resources>
    <bool name="light_background">false</bool>
</resources>
