<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Terms of use · Sumizora</title>
    <link
      rel="icon"
      href="data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='-8 -8 16 16'%3E%3Ccircle r='8' fill='%231a2254'/%3E%3Ccircle r='3' fill='%23fff1cc'/%3E%3C/svg%3E"
    />
    <link rel="stylesheet" href="/pages.css" />
  </head>
  <body>
    <header>
      <p class="brand">Sumizora</p>
      <h1>Terms of use</h1>
      <p>
        What you can expect from Sumizora, and what we ask of you. By creating an account, you agree
        to these terms.
      </p>
    </header>
    <main>
      <h2>Your account</h2>
      <div class="card">
        <p>
          An account is for one learner. Use an email address that you control, and keep your
          password to yourself. If you're too young to agree to terms where you live, ask a parent
          or guardian first.
        </p>
        <p>
          Please don't try to get into anyone else's account or to overload the service. We may
          close an account that does.
        </p>
        <p>You can leave at any time with “Delete account” in Profile. That can't be undone.</p>
      </div>

      <h2>Free and subscribed</h2>
      <dl class="card">
        <dt>Free</dt>
        <dd>
          Every JLPT N5 kanji and the parts that they are built from, with stories and writing
          practice.
        </dd>
        <dt>With a subscription</dt>
        <dd>
          All 2,136 jōyō kanji, and insights into your progress. Where subscriptions are on sale,
          you see the price and the period before you pay.
        </dd>
        <dt>If you cancel</dt>
        <dd>
          Everything stays unlocked until the period ends. Your progress is kept, and is there again
          if you come back.
        </dd>
        <dt>If a renewal is late</dt>
        <dd>Everything stays unlocked for three more days.</dd>
        <dt>If you're offline</dt>
        <dd>The app needs to connect once a week to confirm your subscription.</dd>
      </dl>

      <h2>What's in the app</h2>
      <div class="card">
        <p>
          The stories are memory aids written by an AI model, not the history of the characters.
          JLPT levels are a guide, since the test publishes no official list of kanji. The content
          can contain mistakes, and we can't promise you an exam result.
        </p>
        <p>
          The dictionary data, stroke data and fonts come from open projects and stay under their
          own licences. “About” in Profile credits each one.
        </p>
        <p>Stories that you write are yours. We store them only to show them to you.</p>
      </div>

      <h2>The service</h2>
      <div class="card">
        <p>
          We work to keep Sumizora running and your progress safe, but our server may sometimes be
          unavailable. You can keep studying meanwhile, and your answers are sent once it is back.
        </p>
        <p>
          As far as the law allows, we aren't liable for indirect losses that come from using
          Sumizora. Nothing here takes away your rights as a consumer.
        </p>
        <p>
          When these terms change, so does the date below. If you have a question, reply to any
          email from Sumizora.
        </p>
      </div>
    </main>
    <footer>
      <span>Last updated 8 January 2027</span>
      <a href="/privacy">Privacy</a>
    </footer>
  </body>
</html>
