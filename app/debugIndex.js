import '../dev/app/phone';
