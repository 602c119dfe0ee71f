<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Privacy · Sumizora</title>
    <link
      rel="icon"
      href="data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='-8 -8 16 16'%3E%3Ccircle r='8' fill='%231a2254'/%3E%3Ccircle r='3' fill='%23fff1cc'/%3E%3C/svg%3E"
    />
    <link rel="stylesheet" href="/pages.css" />
  </head>
  <body>
    <header>
      <p class="brand">Sumizora</p>
      <h1>Privacy</h1>
      <p>
        We keep what it takes to bring your progress to your next device. There are no adverts and
        no tracking, and we don't sell your data.
      </p>
    </header>
    <main>
      <h2>What our server keeps</h2>
      <dl class="card">
        <dt>Your account</dt>
        <dd>
          Your email address, when you joined, and a one-way hash of your password. We can't read
          the password itself.
        </dd>
        <dt>Your answers</dt>
        <dd>
          For each card: the kanji, the kind of card, how it went, when and in which time zone you
          answered, and how long it took. Your sky, streak and statistics are worked out from these.
        </dd>
        <dt>Your settings, stories and lists</dt>
        <dd>
          Your study settings, your time zone, your lists and goals, the kanji that you choose to
          learn, when you last finished a session, and any stories that you write or bring in. Other
          learners never see them.
        </dd>
        <dt>Your subscription</dt>
        <dd>The plan, its status and when the period ends. We never hold card details.</dd>
        <dt>What keeps others out</dt>
        <dd>
          A hash of each device's sign-in and of each code that we email. To stop guessing, we count
          sign-in attempts and emails under hashes of the email address and of the IP address. Those
          counts are gone after about a day.
        </dd>
      </dl>

      <h2>What stays on your device</h2>
      <div class="card">
        <p>
          Your handwriting is checked on your device and is never uploaded. Nor are your searches,
          or the files that you bring in: we keep only the kanji and stories that you choose from
          them. The app also keeps a copy of your progress there, with your email address, so that
          it works offline and nothing is lost when you sign out. It uses no cookies.
        </p>
        <p>Readings are spoken by your device's or browser's own voice service.</p>
        <p>Your phone schedules the daily reminder by itself. No push service is used.</p>
      </div>

      <h2>Who else handles it</h2>
      <dl class="card">
        <dt>Hosting and email providers</dt>
        <dd>
          They run our server and deliver your codes. We only email you when someone asks for a code
          for your address.
        </dd>
        <dt>Sentry</dt>
        <dd>
          When the app crashes or can't sync, it may send Sentry a report with the error, the app's
          version, technical details of the device and your account's random id. A report never
          includes your email address.
        </dd>
      </dl>

      <h2>Your choices</h2>
      <dl class="card">
        <dt>Take a copy</dt>
        <dd>
          “Export my data” in Profile gives you your answers, settings, stories, lists and goals as
          one file.
        </dd>
        <dt>Delete everything</dt>
        <dd>
          “Delete account” in Profile erases your address, password, answers, settings, stories,
          lists, goals and subscription from our server at once, and wipes that device. All that
          remains is the time of the request and the hashes of your sign-ins, so that your other
          devices wipe themselves when they next connect. We remove those, and any backup that holds
          your data, within 30 days. A device that is signed out, or stays offline that long, keeps
          its copy until you remove the app or clear its data.
        </dd>
        <dt>Ask us</dt>
        <dd>
          For a question, a correction or a complaint, reply to any email from Sumizora. You can
          also complain to your country's data protection authority.
        </dd>
      </dl>
    </main>
    <footer>
      <span>Last updated 9 January 2027</span>
      <a href="/terms">Terms of use</a>
    </footer>
  </body>
</html>
