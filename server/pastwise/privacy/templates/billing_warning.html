<section class="warning">
  <h2>The store keeps billing you</h2>
  <p>
    Deleting your account doesn't cancel Pastwise Plus. If you subscribe, cancel it in
    <a href="https://play.google.com/store/account/subscriptions">Google Play</a> or the
    <a href="https://apps.apple.com/account/subscriptions">App Store</a>.
  </p>
</section>
