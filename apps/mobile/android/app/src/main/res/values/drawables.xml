<resources>
    <!-- Replaces ExoPlayer's default icon, which track player's notifications use. -->
    <drawable name="exo_notification_small_icon">@drawable/ic_notification</drawable>
</resources>
