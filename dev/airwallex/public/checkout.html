<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Pay Petik</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="checkout.css" />
    <script type="module" src="checkout.js"></script>
  </head>
  <body>
    <main>
      <header>
        <span class="badge">Test payment</span>
        <p>Pay Petik</p>
        <h1 id="amount">&nbsp;</h1>
      </header>

      <section data-method="card" hidden>
        <h2>Credit or debit card</h2>
        <label>Card number <input value="4035 5010 0000 0008" readonly /></label>
        <div class="row">
          <label>Expiry <input value="12 / 34" readonly /></label>
          <label>CVC <input value="123" readonly /></label>
        </div>
      </section>

      <section data-method="applepay" hidden>
        <h2>Apple Pay</h2>
        <div class="wallet dark"><span>Visa debit</span><strong>•••• 0008</strong></div>
      </section>

      <section data-method="fpx" hidden>
        <h2>FPX online banking</h2>
        <label class="choice"><input type="radio" name="bank" checked /> Maybank2u</label>
        <label class="choice"><input type="radio" name="bank" /> CIMB Clicks</label>
        <label class="choice"><input type="radio" name="bank" /> Public Bank</label>
      </section>

      <section data-method="tng" hidden>
        <h2>Touch ’n Go eWallet</h2>
        <div class="wallet blue"><span>eWallet balance</span><strong>RM250.00</strong></div>
      </section>

      <p id="message" role="alert" hidden></p>
      <fieldset id="actions" disabled>
        <button data-outcome="succeeded" class="primary">Approve payment</button>
        <button data-outcome="declined">Decline payment</button>
      </fieldset>
      <footer>This page stands in for Airwallex. No money moves.</footer>
    </main>
  </body>
</html>
