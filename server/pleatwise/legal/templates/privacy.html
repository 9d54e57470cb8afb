<p>
  Pleatwise is run by $operator_name. We store only what the app needs to work. We show no ads, use
  no analytics and sell no data. Your photos are analyzed on our own servers: they aren't sent to an
  outside AI service, and we don't train models on them.
</p>

<h2>What we store, and for how long</h2>
<dl>
  <dt>Your account</dt>
  <dd>
    Your e-mail address, your role if you chose one, and a one-way hash of your password, until you
    delete the account. An unverified sign-up is removed after $sign_up_days days.
  </dd>
  <dt>Room photos</dt>
  <dd>
    A reduced copy without location or other camera data, what we detected in it, your adjustments
    and the project's name. They are removed when you delete the last History item that uses the
    photo. A photo that no History item uses is removed after $unused_upload_days days.
  </dd>
  <dt>Previews and other results</dt>
  <dd>The images and the choices you made, until you delete them from History.</dd>
  <dt>Credit activity</dt>
  <dd>
    Every change to your balance, until you delete the account. The rows of a deleted History item
    stay and read “deleted item”.
  </dd>
  <dt>Payments</dt>
  <dd>
    The store, pack, price, date and the store's transaction number. We never see your card. After
    you delete your account, we keep these records without any link to it, as accounting law requires.
  </dd>
  <dt>Sign-ins and codes</dt>
  <dd>
    A sign-in lasts up to $session_days days. An e-mailed code is stored as a hash and expires after
    $code_minutes minutes.
  </dd>
  <dt>Protection against abuse</dt>
  <dd>
    To limit repeated attempts, we count them under a keyed hash of your e-mail or IP address for
    about a day. We also keep a keyed hash of each verified address, even after the account is
    deleted, so that welcome credits are given once. The address can't be read from the hash.
  </dd>
  <dt>Server logs</dt>
  <dd>The kind, time and outcome of requests, without e-mail addresses, passwords or photos.</dd>
</dl>

<h2>On your phone</h2>
<p>
  The app keeps your sign-in, your draft, and recent lists and images for offline use. Signing out
  removes them. The receipt of a pending purchase stays until it is settled or you delete your
  account. Images that you saved or shared stay where you put them.
</p>

<h2>Who else receives data</h2>
<p>
  Our hosting and e-mail providers process data on our behalf. When you buy credits, Apple or Google
  receives a random account number that ties the purchase to your account. If the app crashes, a
  report with the device model, an installation number and the technical error goes to Google's
  Firebase Crashlytics; it holds no e-mail address or photo.
</p>

<h2>Deleting your account</h2>
<p>
  Choose Delete account in Settings. Access ends at once. Your photos, results and profile are usually
  erased within minutes, and always within 30 days.
</p>

<h2>Contact</h2>
<p>
  To ask a question, or for a copy or correction of your data, write to
  <a href="mailto:$support_email">$support_email</a>.
</p>
