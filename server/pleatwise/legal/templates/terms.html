<p>
  Pleatwise is run by $operator_name. It shows catalog fabrics as drapery or shades on a photo of
  your window. By creating an account, you agree to these terms.
</p>

<h2>Previews are for planning</h2>
<p>
  Previews serve only as planning references. Color, scale, light behavior, measurements, hardware,
  installation and production details must be confirmed before ordering or manufacturing. We don't
  sell or supply the fabrics, and we aren't responsible for orders placed on the basis of a preview.
</p>

<h2>Your account</h2>
<p>
  You need an e-mail address that you control. Keep your password to yourself: you are responsible
  for what is done with your account. We may close an account that is used to break the law or to
  disrupt the service.
</p>

<h2>Your photos</h2>
<p>
  Upload only photos that you have the right to use, and ask a client before you upload a photo of
  their home. Your photos stay yours. You allow us to store and process them only to provide
  Pleatwise to you. You may save, share and show your previews, including in your business. An
  account holds up to $max_photo_count photos.
</p>

<h2>Credits</h2>
<p>
  Each preview variant, room concept and color scheme request costs 1 credit. The app shows the cost
  before you are charged. If a request fails, finds no window or has no result within
  $timeout_seconds seconds, its credits come back automatically.
</p>
<p>
  Credits don't expire, have no cash value and can't be transferred. Welcome credits are given once
  per e-mail address.
</p>

<h2>Purchases and refunds</h2>
<p>
  Credit packs are sold through the App Store and Google Play, which handle payment and refunds under
  their own terms. When a store refunds a pack, we remove its credits from your balance, but never
  below zero.
</p>

<h2>Ending your use</h2>
<p>
  You can delete your account in Settings at any time. That can't be undone, and your previews and
  unused credits go with it.
</p>

<h2>Availability</h2>
<p>
  We provide Pleatwise as it is, and can't promise that it is always available or that a fabric stays
  in the catalog. Nothing in these terms limits the rights that consumer law gives you.
</p>

<h2>Contact</h2>
<p>Write to <a href="mailto:$support_email">$support_email</a>.</p>
